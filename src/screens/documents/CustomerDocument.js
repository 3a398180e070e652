import { DocumentView } from '../../components/documents/DocumentView.js';
import { QueryView } from '../../components/QueryView.js';

/** Shows a document that the server renders, from a `query` for `{ html, pdfUrl, customerName }`. */
export function CustomerDocument({ title, query }) {
  return (
    <QueryView query={query} className="p-5">
      {({ html, pdfUrl, customerName }) => (
        <DocumentView
          html={html}
          title={title}
          fileName={`${title} ${customerName}`}
          pdfUrl={pdfUrl}
        />
      )}
    </QueryView>
  );
}
