import { getLimit, getSchemaExtension } from '../../../api';
import { formatBytes, joinDetails } from '../../../lib';

const MAX_FILE_BYTES = getLimit('UploadInput', 'file');

const PHOTO = { kind: 'image', label: 'Photo', icon: 'image-outline', color: 'accentText' };
const PDF = { kind: 'file', label: 'PDF', icon: 'file-pdf-box', color: 'accentText' };
const WORD = { kind: 'file', label: 'Word', icon: 'file-word-box', color: 'info' };

const ALTERNATIVE_EXTENSIONS = { jpg: 'jpeg', heic: 'heif' };

function getCategory(mime) {
  if (mime.startsWith('image/')) return PHOTO;
  return mime === 'application/pdf' ? PDF : WORD;
}

const FILE_TYPES = getSchemaExtension('UploadInput', 'x-file-types').map(({ extension, mime }) => ({
  ...getCategory(mime),
  mime,
  suffixes: [extension, ALTERNATIVE_EXTENSIONS[extension]]
    .filter(Boolean)
    .map((name) => `.${name}`),
}));

export const ACCEPTED_MIME_TYPES = FILE_TYPES.map(({ mime }) => mime);

/** Some file providers report no MIME type, or a generic one. The server checks the content. */
export function findFileType({ mime, name }) {
  return (
    FILE_TYPES.find((type) => type.mime === mime) ??
    FILE_TYPES.find((type) => type.suffixes.some((suffix) => name.toLowerCase().endsWith(suffix)))
  );
}

/** Formats "PDF · 1.2 MB". */
export function formatFileDetails(file) {
  return joinDetails(findFileType(file).label, formatBytes(file.bytes));
}

function getRejectionMessage(file) {
  const name = `“${file.name}”`;
  if (!findFileType(file)) {
    return `${name} can’t be sent. Choose a JPEG, PNG or HEIC photo, or a PDF or Word document.`;
  }
  if (file.bytes === 0) return `${name} is empty.`;
  if (file.bytes > MAX_FILE_BYTES) {
    return `${name} is over the ${formatBytes(MAX_FILE_BYTES)} limit.`;
  }
  return null;
}

/** Splits picked files into those that can be sent, and a user-facing message for each other. */
export function checkFiles(files) {
  const acceptedFiles = files
    .filter((file) => !getRejectionMessage(file))
    .map((file) => {
      const { kind, mime } = findFileType(file);
      return { ...file, kind, mime };
    });
  return { acceptedFiles, rejectionMessages: files.map(getRejectionMessage).filter(Boolean) };
}
