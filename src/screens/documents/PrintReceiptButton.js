import { embedAssets } from '@qistwar/core/documents/embedAssets.js';
import { RECEIPT_PAPER_WIDTHS_MM, renderReceiptSlip } from '@qistwar/core/documents/receiptSlip.js';
import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { Dialog } from '../../components/Dialog.js';
import { showErrorToast } from '../../components/showToast.js';
import { loadFontUri } from '../../services/loadFontUri';
import { printDocument } from '../../services/printing';

export function PrintReceiptButton({ business, receipt, className }) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = () => setIsDialogOpen(false);

  async function printReceipt(paperWidthMm) {
    closeDialog();
    const html = renderReceiptSlip({ business, receipt, paperWidthMm });
    await printDocument({ html: await embedAssets(html, { loadFontUri }) });
  }

  return (
    <>
      <Button
        title="Print"
        icon="print-outline"
        variant="secondary"
        className={className}
        onPress={() => setIsDialogOpen(true)}
      />
      <Dialog
        isOpen={isDialogOpen}
        onClose={closeDialog}
        icon="print-outline"
        title="Print receipt"
        message="How wide is the printer's paper?"
      >
        {RECEIPT_PAPER_WIDTHS_MM.map((paperWidthMm) => (
          <Button
            key={paperWidthMm}
            title={`${paperWidthMm} mm`}
            variant="tint"
            onPress={() => printReceipt(paperWidthMm).catch(showErrorToast)}
          />
        ))}
        <Button title="Cancel" variant="secondary" onPress={closeDialog} />
      </Dialog>
    </>
  );
}
