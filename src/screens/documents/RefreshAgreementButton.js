import { confirmAction } from '../../components/confirmAction.js';
import { IconButton } from '../../components/IconButton.js';
import { showErrorToast, showToast } from '../../components/showToast.js';
import { saveChange } from '../../stores/saveChange.js';

export function RefreshAgreementButton({ agreement }) {
  async function refreshAgreement() {
    const isConfirmed = await confirmAction({
      icon: 'refresh-outline',
      title: 'Update this agreement?',
      message:
        'It will take the latest names, CNICs and addresses, and your current logo and terms. Its number stays the same.',
      confirmLabel: 'Update',
    });
    if (!isConfirmed) return;
    await saveChange({ path: `/agreements/${agreement.id}/refresh`, body: {} });
    showToast('Agreement updated');
  }

  return (
    <IconButton
      icon="refresh-outline"
      label="Update agreement"
      variant="secondary"
      onPress={() => refreshAgreement().catch(showErrorToast)}
    />
  );
}
