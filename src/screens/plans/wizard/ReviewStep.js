import { Fragment } from 'react';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { PersonBadges } from '../../../components/customers/PersonBadges.js';
import { PersonHeading } from '../../../components/customers/PersonHeading.js';
import { InstallmentList } from '../../../components/plans/InstallmentList.js';
import { Text } from '../../../components/Text.js';
import { useIsWide } from '../../../hooks/useIsWide.js';
import { BlacklistedGuarantorNotice } from '../form/BlacklistedGuarantorNotice.js';
import { OverdueAtOnceNotice } from '../form/OverdueAtOnceNotice.js';
import { convertValuesToInput } from '../form/planValues.js';
import { ProductRows, TermRows } from '../PlanFieldRows.js';
import { SoldTodayNotice } from './SoldTodayNotice.js';

function ReviewCard({ title, onChange, children }) {
  const changeButton = (
    <Button
      variant="ghost"
      size="small"
      title="Change"
      aria-label={`Change ${title.toLowerCase()}`}
      onPress={onChange}
      className="-mr-3"
    />
  );
  return (
    <Card title={title} action={changeButton}>
      {children}
    </Card>
  );
}

export function ReviewStep({ values, preview, customerQuery, goToStep }) {
  const hasSchedulePane = useIsWide();
  const customer = customerQuery.data;
  return (
    <>
      {customer && !customer.isFromBook && (
        <SoldTodayNotice plans={customer.plans} clientId={values.clientId} />
      )}
      <OverdueAtOnceNotice preview={preview} />
      <ReviewCard title="Customer" onChange={() => goToStep('customer')}>
        {customer && (
          <PersonHeading person={customer}>
            <PersonBadges person={customer} className="pt-1.5" />
          </PersonHeading>
        )}
      </ReviewCard>
      <ReviewCard title="Product" onChange={() => goToStep('product')}>
        <ProductRows plan={convertValuesToInput(values)} />
      </ReviewCard>
      <ReviewCard title="Terms" onChange={() => goToStep('terms')}>
        <TermRows plan={preview} />
      </ReviewCard>
      <ReviewCard title="Guarantors" onChange={() => goToStep('guarantors')}>
        {values.guarantorIds.map((id) => (
          <Fragment key={id}>
            <PersonHeading person={values.guarantorsById[id]}>
              <Text variant="small">{values.guarantorRelations[id]}</Text>
            </PersonHeading>
            <BlacklistedGuarantorNotice guarantor={values.guarantorsById[id]} />
          </Fragment>
        ))}
      </ReviewCard>
      {!hasSchedulePane && preview.installments.length > 0 && (
        <Card title="Schedule">
          <InstallmentList installments={preview.installments} isPreview />
        </Card>
      )}
    </>
  );
}
