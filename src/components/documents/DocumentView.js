import { Platform } from 'react-native';
import { exportPdf, printDocument } from '../../services/printing';
import { Button } from '../Button.js';
import { QueryView } from '../QueryView.js';
import { showErrorToast } from '../showToast.js';
import { View } from '../View';
import { DocumentFrame } from './DocumentFrame';
import { useEmbeddedHtml } from './useEmbeddedHtml.js';

const IS_WEB = Platform.OS === 'web';
const EXPORT_BUTTON_PROPS = IS_WEB
  ? { title: 'Download', icon: 'download-outline' }
  : { title: 'Share', icon: 'share-social-outline' };

/**
 * Fills its parent with a preview of `html`, an A4 document of core/documents, above Print and
 * Share. `fileName` has no extension. A browser cannot render a PDF, so on web there is a download
 * only where the server offers `pdfUrl`.
 */
export function DocumentView({ html, title, fileName, pdfUrl }) {
  const htmlQuery = useEmbeddedHtml(html);
  const isReady = Boolean(htmlQuery.data);
  const printOptions = { html: htmlQuery.data, fileName: `${fileName}.pdf`, pdfUrl };

  return (
    <View className="flex-1">
      <View className="flex-1 overflow-hidden bg-fill">
        <QueryView query={htmlQuery} className="w-full max-w-content self-center p-5">
          {(embeddedHtml) => <DocumentFrame html={embeddedHtml} title={title} />}
        </QueryView>
      </View>
      <View className="border-t border-line bg-card">
        <View className="w-full max-w-form flex-row gap-3 self-center px-5 py-3">
          {(!IS_WEB || Boolean(pdfUrl)) && (
            <Button
              {...EXPORT_BUTTON_PROPS}
              variant="secondary"
              className="flex-1"
              disabled={!isReady}
              onPress={() => exportPdf(printOptions).catch(showErrorToast)}
            />
          )}
          <Button
            title="Print"
            icon="print-outline"
            className="flex-1"
            disabled={!isReady}
            onPress={() => printDocument(printOptions).catch(showErrorToast)}
          />
        </View>
      </View>
    </View>
  );
}
