import uniqBy from 'lodash/uniqBy.js';
import { useState } from 'react';
import { useIsWide } from '../../hooks/useIsWide.js';
import { Button } from '../Button.js';
import { QueryView } from '../QueryView.js';
import { SearchField } from '../SearchField.js';
import { Text } from '../Text.js';
import { View } from '../View';
import { PersonCard } from './PersonCard.js';
import { PersonFormSheet } from './PersonFormSheet.js';
import { PERSON_KINDS } from './personKinds.js';
import { inferProfileFromSearch } from './personValues.js';
import { usePersonSearch } from './usePersonSearch.js';

const MAX_MATCH_COUNT = 8;

/**
 * A column in which a person is found or added. `suggestions` come first until the user searches,
 * and people for whom `isExcluded` is true are not listed. `validateNewPerson(values)` may throw a
 * RuleError to refuse a person before they are added.
 */
export function PersonPicker({
  kind,
  suggestions = [],
  isExcluded = () => false,
  validateNewPerson,
  onPick,
}) {
  const isWide = useIsWide();
  const [isAdding, setIsAdding] = useState(false);
  const { query, searchTerm, fieldProps, clearSearch } = usePersonSearch({
    path: PERSON_KINDS[kind].path,
    params: { limit: MAX_MATCH_COUNT },
    onSubmit: (matches) => {
      if (matches.length === 1 && !isExcluded(matches[0])) onPick(matches[0]);
    },
  });
  const candidates = searchTerm ? query.items : uniqBy([...suggestions, ...query.items], 'id');
  const people = candidates.filter((person) => !isExcluded(person));

  function pickPerson(person) {
    setIsAdding(false);
    clearSearch();
    onPick(person);
  }

  return (
    <View className="gap-3">
      <SearchField
        label={`Search ${kind}s`}
        placeholder="Name, CNIC or phone"
        autoFocus={isWide}
        {...fieldProps}
      />
      <Button
        variant="tint"
        icon="person-add-outline"
        title={`New ${kind}`}
        onPress={() => setIsAdding(true)}
      />
      <QueryView query={query} skeletonRowCount={3}>
        {() => (
          <>
            {people.map((person) => (
              <PersonCard key={person.id} person={person} onPress={() => pickPerson(person)} />
            ))}
            {people.length === 0 && (
              <Text variant="caption" className="py-4 text-center">
                {searchTerm ? `No ${kind} matches this search.` : `No ${kind} to choose from yet.`}{' '}
                Add a new one.
              </Text>
            )}
            {query.hasMore && (
              <Text variant="caption" className="text-center">
                Search to find the others.
              </Text>
            )}
          </>
        )}
      </QueryView>
      {isAdding && (
        <PersonFormSheet
          kind={kind}
          draft={inferProfileFromSearch(searchTerm)}
          validate={validateNewPerson}
          onSaved={pickPerson}
          onClose={() => setIsAdding(false)}
        />
      )}
    </View>
  );
}
