import { formatDay, getBusinessDay } from '@qistwar/core/days.js';
import { formatCount, ROLE_LABELS } from '@qistwar/core/labels.js';
import { MAX_PAGE_SIZE } from '@qistwar/core/schemas/list.js';
import { useState } from 'react';
import { Avatar } from '../../components/Avatar.js';
import { Badge } from '../../components/Badge.js';
import { joinDetails } from '../../components/bidiText.js';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ListRow } from '../../components/ListRow.js';
import { QueryView } from '../../components/QueryView.js';
import { Screen } from '../../components/Screen.js';
import { SettingsGroup } from '../../components/SettingsGroup.js';
import { useDeferredItems } from '../../hooks/useDeferredItems.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { useSessionStore } from '../../stores/sessionStore.js';
import { InviteSheet } from './InviteSheet.js';
import { MemberSheet } from './MemberSheet.js';
import { NewInviteSheet } from './NewInviteSheet.js';

const ROWS_PER_SCREEN = 12;

function PagedGroup({ title, query, renderRow }) {
  const items = useDeferredItems(query.items, ROWS_PER_SCREEN);
  const renderGroup = () =>
    items.length > 0 && (
      <SettingsGroup title={title}>
        {items.map(renderRow)}
        {query.hasMore && <Button variant="ghost" title="Show more" onPress={query.loadMore} />}
      </SettingsGroup>
    );
  return (
    <QueryView query={query} skeletonRowCount={2}>
      {renderGroup}
    </QueryView>
  );
}

export function TeamScreen() {
  const ownMemberId = useSessionStore((session) => session.member?.id);
  const members = usePagedQuery('/members', { limit: MAX_PAGE_SIZE });
  const invites = usePagedQuery('/invites');
  // One of `{ isNewInvite }`, `{ invite }` and `{ member }`, or empty when no sheet is open.
  const [sheet, setSheet] = useState({});
  const closeSheet = () => setSheet({});
  const ownerCount = members.items.filter((member) => member.role === 'owner').length;
  const isAlone = members.items.length === 1 && invites.data?.items.length === 0;

  const renderMember = (member) => (
    <ListRow
      key={member.id}
      left={<Avatar name={member.name} size={40} />}
      title={member.name}
      subtitle={ROLE_LABELS[member.role]}
      right={
        member.id === ownMemberId && <Badge tone="primary" label="You" className="self-center" />
      }
      onPress={() => setSheet({ member })}
    />
  );

  const renderInvite = (invite) => (
    <ListRow
      key={invite.id}
      icon="mail-outline"
      tone="warning"
      title={invite.email ?? invite.code}
      subtitle={joinDetails([
        ROLE_LABELS[invite.role],
        `until ${formatDay(getBusinessDay(invite.expiresAt))}`,
      ])}
      onPress={() => setSheet({ invite })}
    />
  );

  return (
    <Screen
      title="Team"
      width="form"
      onRefresh={members.refresh}
      isRefreshing={members.isRefreshing}
      footer={
        <Button
          icon="person-add-outline"
          title="Invite a member"
          onPress={() => setSheet({ isNewInvite: true })}
        />
      }
    >
      <PagedGroup
        title={formatCount(members.items.length, 'member')}
        query={members}
        renderRow={renderMember}
      />
      {members.data && <PagedGroup title="Open invites" query={invites} renderRow={renderInvite} />}
      {isAlone && (
        <EmptyState
          icon="people-outline"
          title="It is only you so far"
          message="Invite your counter staff and recovery agents. Each gets their own login."
        />
      )}
      {sheet.isNewInvite && (
        <NewInviteSheet onCreated={(invite) => setSheet({ invite })} onClose={closeSheet} />
      )}
      {sheet.invite && <InviteSheet invite={sheet.invite} onClose={closeSheet} />}
      {sheet.member && (
        <MemberSheet
          member={sheet.member}
          isOnlyOwner={sheet.member.role === 'owner' && ownerCount === 1}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
