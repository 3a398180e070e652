import { UNASSIGNED } from '@qistwar/core/rounds/areas.js';
import { useNavigation } from '@react-navigation/native';
import pickBy from 'lodash/pickBy.js';
import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { ChoiceGroup } from '../../components/form/ChoiceGroup.js';
import { Sheet } from '../../components/Sheet.js';
import { usePermission } from '../../hooks/usePermission.js';
import { FILTER_LABELS } from './describeFilter.js';

export function FilterButton({ filter, options: { areas, members }, onChange }) {
  const navigation = useNavigation();
  const canAssign = usePermission('assignCustomers');
  const [isOpen, setIsOpen] = useState(false);
  const isFiltered = Boolean(filter.area || filter.memberId);
  const closeSheet = () => setIsOpen(false);
  const updateFilter = (changes) => onChange(pickBy({ ...filter, ...changes }));

  const memberOptions = [
    { value: null, label: FILTER_LABELS.everyone },
    ...members
      .filter(({ id, hasCustomers }) => hasCustomers || id === filter.memberId)
      .map((member) => ({ value: member.id, label: member.name })),
    { value: UNASSIGNED, label: FILTER_LABELS.unassigned },
  ];
  const areaOptions = [
    { value: null, label: FILTER_LABELS.allAreas },
    ...areas.map((area) => ({ value: area, label: area })),
  ];

  function openAreas() {
    closeSheet();
    navigation.navigate('Areas');
  }

  return (
    <>
      <Button
        title="Filter"
        icon={isFiltered ? 'funnel' : 'funnel-outline'}
        variant={isFiltered ? 'tint' : 'secondary'}
        size="small"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title="Filter"
        onClose={closeSheet}
        footer={<Button title="Done" onPress={closeSheet} />}
      >
        <ChoiceGroup
          label="Assigned to"
          options={memberOptions}
          value={filter.memberId ?? null}
          onChange={(memberId) => updateFilter({ memberId })}
        />
        <ChoiceGroup
          label="Area"
          options={areaOptions}
          value={filter.area ?? null}
          onChange={(area) => updateFilter({ area })}
        />
        {canAssign && (
          <Button title="Assign areas" icon="map-outline" variant="ghost" onPress={openAreas} />
        )}
      </Sheet>
    </>
  );
}
