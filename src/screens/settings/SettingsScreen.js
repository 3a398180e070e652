import { getDeletionScope } from '@qistwar/core/deletion.js';
import { ROLE_LABELS } from '@qistwar/core/labels.js';
import { hasPermission } from '@qistwar/core/roles.js';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { Avatar } from '../../components/Avatar.js';
import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { confirmSignOut } from '../../components/offline/confirmSignOut.js';
import { Screen } from '../../components/Screen.js';
import { DeletionNotice } from '../../components/settings/DeletionNotice.js';
import { SettingsGroup } from '../../components/SettingsGroup.js';
import { openPrivacyPolicy } from '../../components/shell/openPrivacyPolicy.js';
import { showErrorToast, showToast } from '../../components/showToast.js';
import { Text } from '../../components/Text.js';
import { View } from '../../components/View';
import { useIsWide } from '../../hooks/useIsWide.js';
import { useServices } from '../../hooks/useServices.js';
import { useSessionStore } from '../../stores/sessionStore.js';
import { DELETION_TEXTS } from './deletionTexts.js';
import {
  ACCOUNT_LINKS,
  APP_LOCK_LINK,
  listBusinessLinks,
  MONEY_LINKS,
  RECORD_LINKS,
  SUBSCRIPTION_LINK,
  TEAM_LINKS,
} from './settingsLinks.js';

async function turnOnNotifications(push) {
  if (await push.registerDevice()) showToast('Notifications are on');
  else showToast('Allow notifications for Qistwar in your device settings.', { tone: 'warning' });
}

export function SettingsScreen({ navigation }) {
  const { user, member, business } = useSessionStore();
  const { push, subscriptions } = useServices();
  const isWide = useIsWide();
  const columnClasses = isWide ? 'flex-1 gap-3' : 'gap-3';

  /** Returns a row for each link that is present and that the member's role may open. */
  const renderLinks = (links) =>
    links
      .filter((link) => link && (!link.access || hasPermission(member.role, link.access)))
      .map(({ screen, icon, title, subtitle, value }) => (
        <ListRow
          key={screen}
          {...{ icon, title, subtitle, value }}
          onPress={() => navigation.navigate(screen)}
        />
      ));

  function renderGroup(title, links) {
    const rows = renderLinks(links);
    return rows.length > 0 && <SettingsGroup title={title}>{rows}</SettingsGroup>;
  }

  return (
    <Screen variant="tab" title="Settings" width="wide">
      <DeletionNotice />
      <Card bodyClassName="py-1">
        <ListRow
          left={<Avatar name={user.name} size={56} />}
          title={user.name}
          subtitle={ROLE_LABELS[member.role]}
          onPress={() => navigation.navigate('Profile')}
        />
      </Card>
      <View className={isWide ? 'flex-row gap-5' : 'gap-3'}>
        <View className={columnClasses}>
          {renderGroup('Business', [
            ...listBusinessLinks(business),
            subscriptions && SUBSCRIPTION_LINK,
          ])}
          {renderGroup('People', TEAM_LINKS)}
          {renderGroup('Money', MONEY_LINKS)}
        </View>
        <View className={columnClasses}>
          {renderGroup('Records', RECORD_LINKS)}
          <SettingsGroup title="Your account">
            {renderLinks([...ACCOUNT_LINKS, Platform.OS === 'android' && APP_LOCK_LINK])}
            {push && (
              <ListRow
                icon="notifications-outline"
                title="Turn on notifications"
                onPress={() => turnOnNotifications(push).catch(showErrorToast)}
              />
            )}
            <ListRow
              icon="lock-closed-outline"
              title="Privacy policy"
              onPress={openPrivacyPolicy}
            />
            <ListRow icon="log-out-outline" title="Sign out" onPress={confirmSignOut} />
          </SettingsGroup>
          <SettingsGroup title="Danger zone">
            <ListRow
              tone="danger"
              icon="trash-outline"
              title={DELETION_TEXTS[getDeletionScope(member)].title}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </SettingsGroup>
        </View>
      </View>
      <Text variant="small" className="pt-2 text-center">
        Qistwar {Constants.expoConfig.version}
      </Text>
    </Screen>
  );
}
