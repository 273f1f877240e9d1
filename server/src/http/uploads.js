import { promisify } from 'node:util';
import { badRequest, tooLarge } from '@lukluk/domain/api/problem';
import multer from 'multer';

const FIELD_LIMITS = { fields: 10, fieldSize: 10_000, fieldNestingDepth: 0 };

/** The bytes of a multipart request's `file`. */
export async function receiveFile({ request, response }, maxBytes) {
  const upload = multer({ limits: { ...FIELD_LIMITS, files: 1, fileSize: maxBytes } });
  try {
    await promisify(upload.single('file'))(request, response);
  } catch (error) {
    if (error.code !== 'LIMIT_FILE_SIZE') {
      throw badRequest('unreadable_request', `The upload cannot be read: ${error.message}`);
    }
    const maxMegabytes = maxBytes / 2 ** 20;
    throw tooLarge('file_too_large', `The file is over ${maxMegabytes} MB.`, { maxMegabytes });
  }
  if (!request.file)
    throw badRequest('file_required', 'Send the file as the multipart part "file".');
  return request.file.buffer;
}
