import { DocumentView } from '../../components/documents/DocumentView.js';
import { EmptyState } from '../../components/EmptyState.js';
import { QueryView } from '../../components/QueryView.js';
import { Screen } from '../../components/Screen.js';
import { useQuery } from '../../hooks/useQuery.js';
import { SignatureStatus } from './SignatureStatus.js';

function AgreementDocument({ agreement }) {
  const query = useQuery(`/agreements/${agreement.id}/html`);
  return (
    <QueryView query={query} className="p-5">
      {({ html }) => (
        <DocumentView
          html={html}
          title={`Agreement ${agreement.number}`}
          fileName={agreement.number}
          pdfUrl={agreement.pdfUrl}
        />
      )}
    </QueryView>
  );
}

export function AgreementScreen({ route }) {
  const query = useQuery('/agreements', { planId: route.params.planId });
  const agreement = query.data?.items[0];
  return (
    <Screen
      title="Agreement"
      subtitle={agreement?.number}
      scroll={false}
      toolbar={agreement && <SignatureStatus agreement={agreement} />}
    >
      <QueryView query={query} className="p-5">
        {() =>
          agreement ? (
            <AgreementDocument agreement={agreement} />
          ) : (
            <EmptyState
              icon="document-text-outline"
              title="No agreement"
              message="A plan imported from your register keeps its own paper agreement."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
