import { formatRupees } from '@qistwar/core/money.js';
import { defaultMarkupSchema } from '@qistwar/core/schemas/business.js';
import { calculateTerms } from '@qistwar/core/terms.js';
import { useWatch } from 'react-hook-form';
import { safeParse } from 'valibot';
import { Card } from '../../components/Card.js';
import { DetailRow } from '../../components/DetailRow.js';
import { TextField } from '../../components/form/TextField.js';
import { useSettingsForm } from '../../components/settings/useSettingsForm.js';
import { useSessionStore } from '../../stores/sessionStore.js';
import { SettingsForm } from './SettingsForm.js';

const EXAMPLE_SALE = { cashPrice: 60_000, advance: 10_000, months: 6 };

function ExampleSale({ markupPct }) {
  const { cashPrice, advance, months } = EXAMPLE_SALE;
  const { totalPayable, installmentAmount } = calculateTerms({ ...EXAMPLE_SALE, markupPct });
  return (
    <Card title="For example">
      <DetailRow label="Cash price" value={formatRupees(cashPrice)} />
      <DetailRow label="Advance" value={formatRupees(advance)} />
      <DetailRow
        label={`${markupPct}% of ${formatRupees(cashPrice - advance)}`}
        value={formatRupees(totalPayable - cashPrice)}
      />
      <DetailRow label={`Monthly for ${months} months`} value={formatRupees(installmentAmount)} />
      <DetailRow label="Total payable" value={formatRupees(totalPayable)} isTotal />
    </Card>
  );
}

export function DefaultMarkupScreen() {
  const business = useSessionStore((session) => session.business);
  const form = useSettingsForm({
    path: '/business',
    schema: defaultMarkupSchema,
    defaultValues: { defaultMarkupPct: String(business.defaultMarkupPct) },
    savedMessage: 'Default markup saved',
  });
  const { success, output } = safeParse(defaultMarkupSchema, useWatch({ control: form.control }));

  return (
    <SettingsForm form={form} title="Default markup">
      <Card>
        <TextField
          form={form}
          name="defaultMarkupPct"
          label="Markup"
          suffix="%"
          inputMode="decimal"
          hint="Added to what is left after the advance. You can change it on each sale."
        />
      </Card>
      {success && <ExampleSale markupPct={output.defaultMarkupPct} />}
    </SettingsForm>
  );
}
