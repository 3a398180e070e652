import { Button } from '../../components/Button.js';
import { showErrorToast } from '../../components/showToast.js';
import { saveFile } from '../../services/saveFile';

/** `file` is the argument of saveFile; `name` completes the accessible name "Download …". */
export function DownloadButton({ name, file, title = 'CSV', ...buttonProps }) {
  return (
    <Button
      title={title}
      aria-label={`Download ${name}`}
      icon="download-outline"
      variant="tint"
      size="small"
      onPress={() => saveFile(file).catch(showErrorToast)}
      {...buttonProps}
    />
  );
}
