import { createGunzip } from 'node:zlib';
import { MAX_REGISTER_BYTES } from '@qistwar/core/register/limits.js';
import { TEMPLATE_HEADINGS } from '@qistwar/core/register/registerFiles.js';
import { pageQuerySchema } from '@qistwar/core/schemas/list.js';
import { importSchema } from '@qistwar/core/schemas/register.js';
import { buildCsvFile } from '../exports/csv.js';
import { sendAttachment } from '../exports/sendAttachment.js';
import { createUploadReader } from '../files/createUploadReader.js';
import { WriteOutcome } from '../writes/runWrite.js';
import { readProgress } from './importProgress.js';
import { listImports } from './importQueries.js';
import { runRegisterTask } from './runRegisterTask.js';
import { undoImport } from './undoImport.js';

const access = 'manageBusiness';
const registerUpload = {
  method: 'post',
  access,
  upload: createUploadReader({ maxFileBytes: MAX_REGISTER_BYTES }),
  body: importSchema,
};

const previewRegister = (context) => runRegisterTask('previewRegister', context);

async function importRegister(context) {
  const { record, isRepeat } = await runRegisterTask('importRegister', context);
  return new WriteOutcome(record, isRepeat || record.id === null);
}

async function sendProblemFile(context) {
  const gzippedCsv = await runRegisterTask('buildProblemFile', context);
  await sendAttachment(context.response, 'rows-to-mend.csv', createGunzip().end(gzippedCsv));
}

function sendTemplate({ response }) {
  response.attachment('qistwar-register.csv').send(buildCsvFile([TEMPLATE_HEADINGS]));
}

export const importRoutes = [
  { ...registerUpload, path: '/imports/preview', handle: previewRegister },
  { ...registerUpload, path: '/imports/problems', handle: sendProblemFile },
  { ...registerUpload, path: '/imports', status: 201, handle: importRegister },
  { method: 'get', path: '/imports', access, query: pageQuerySchema, handle: listImports },
  { method: 'get', path: '/imports/template', access, handle: sendTemplate },
  { method: 'get', path: '/imports/progress/:clientId', access, handle: readProgress },
  { method: 'delete', path: '/imports/:id', access, handle: undoImport },
];
