import { formatAmountInWords } from '@qistwar/core/documents/amountInWords.js';
import { formatPhone } from '@qistwar/core/phone.js';
import { listReceiptLines } from '@qistwar/core/receipt.js';
import { joinDetails } from '../../components/bidiText.js';
import { DetailRow } from '../../components/DetailRow.js';
import { Money } from '../../components/Money.js';
import { Text } from '../../components/Text.js';
import { View } from '../../components/View';

const SECTION_CLASSES = 'gap-2 border-t border-line pt-3';

/** The receipt as it is shown and shared as a picture; `ref` is the view to capture. */
export function ReceiptCard({ business, receipt, ref }) {
  return (
    // Android would otherwise flatten the view away, and leave nothing to capture.
    <View ref={ref} collapsable={false} className="gap-3 border border-line bg-card p-4">
      <View>
        <Text variant="heading" className="text-center font-bold">
          {business.name}
        </Text>
        <Text variant="caption" className="text-center">
          {joinDetails([business.city, formatPhone(business.phone)])}
        </Text>
      </View>
      <View className="rounded-xl bg-success-tint p-3">
        <Text variant="label" tone="success" className="text-center font-semibold">
          Payment received
        </Text>
        <Money amount={receipt.amount} variant="display" className="text-center" />
        <Text variant="small" className="text-center text-muted-strong">
          {formatAmountInWords(receipt.amount)}
        </Text>
      </View>
      {listReceiptLines(receipt).map((lines, index) => (
        <View key={lines[0].label} className={index === 0 ? 'gap-2' : SECTION_CLASSES}>
          {lines.map((line) => (
            <DetailRow key={line.label} {...line} className="border-t-0 pt-0" />
          ))}
        </View>
      ))}
    </View>
  );
}
