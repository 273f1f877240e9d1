import { promisify } from 'node:util';
import { badRequest } from '@lukluk/domain/api/problem';
import { fileTooLarge, MEGABYTE } from '@lukluk/domain/api/uploads';
import multer from 'multer';
import { requireCaller } from './leaving.js';

const PART_LIMITS = { files: 1, fields: 10, fieldSize: 10_000, fieldNestingDepth: 0 };

/** The bytes of a multipart request's `file`. */
export async function receiveFile({ request, response }, maxMegabytes) {
  requireCaller(request);
  const upload = multer({
    defParamCharset: 'utf8',
    limits: { ...PART_LIMITS, fileSize: maxMegabytes * MEGABYTE },
  });
  await promisify(upload.single('file'))(request, response).catch((error) => {
    if (error.code === 'LIMIT_FILE_SIZE') throw fileTooLarge(maxMegabytes);
    throw badRequest('unreadable_request', `The upload cannot be read: ${error.message}`);
  });
  if (!request.file) throw badRequest('file_required', 'Send a multipart form with a "file".');
  return request.file.buffer;
}
