import { formatDay, getBusinessDay } from '@qistwar/core/days.js';
import { useState } from 'react';
import { Badge } from '../../components/Badge.js';
import { Button } from '../../components/Button.js';
import { IconButton } from '../../components/IconButton.js';
import { PhotoThumbnail } from '../../components/PhotoThumbnail.js';
import { View } from '../../components/View';
import { usePermission } from '../../hooks/usePermission.js';
import { RefreshAgreementButton } from './RefreshAgreementButton.js';
import { SignedCopySheet } from './SignedCopySheet.js';

export function SignatureStatus({ agreement }) {
  const canReplacePhoto = usePermission('managePlans');
  const [isFormOpen, setIsFormOpen] = useState(false);
  const openForm = () => setIsFormOpen(true);
  const closeForm = () => setIsFormOpen(false);

  return (
    <View className="flex-row items-center gap-2">
      {agreement.signed ? (
        <>
          <Badge
            label={`Signed ${formatDay(getBusinessDay(agreement.signedAt))}`}
            tone="success"
            icon="checkmark-circle"
            className="flex-1"
          />
          <PhotoThumbnail
            label="Signed copy"
            url={agreement.signedPhotoUrl}
            className="h-11 w-16"
          />
          {canReplacePhoto && (
            <IconButton
              icon="camera-outline"
              label="Replace photo"
              variant="secondary"
              onPress={openForm}
            />
          )}
        </>
      ) : (
        <>
          <Badge label="Not signed" tone="warning" className="flex-1" />
          <RefreshAgreementButton agreement={agreement} />
          <Button
            title="Mark as signed"
            icon="create-outline"
            variant="tint"
            size="small"
            onPress={openForm}
          />
        </>
      )}
      {isFormOpen && <SignedCopySheet agreement={agreement} onClose={closeForm} />}
    </View>
  );
}
