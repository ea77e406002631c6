import { getLimit } from '../../../api';
import { formatBytes, joinDetails } from '../../../lib';

const MAX_FILE_BYTES = getLimit('UploadInput', 'file');

const PHOTO = { kind: 'image', label: 'Photo', icon: 'image-outline', color: 'accentText' };
const PDF = { kind: 'file', label: 'PDF', icon: 'file-pdf-box', color: 'accentText' };
const WORD = { kind: 'file', label: 'Word', icon: 'file-word-box', color: 'info' };

const FILE_TYPES = [
  { ...PHOTO, mime: 'image/jpeg', namePattern: /\.jpe?g$/i },
  { ...PHOTO, mime: 'image/png', namePattern: /\.png$/i },
  { ...PHOTO, mime: 'image/heic', namePattern: /\.hei[cf]$/i },
  { ...PDF, mime: 'application/pdf', namePattern: /\.pdf$/i },
  { ...WORD, mime: 'application/msword', namePattern: /\.doc$/i },
  {
    ...WORD,
    mime: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
    namePattern: /\.docx$/i,
  },
];

export const ACCEPTED_MIME_TYPES = FILE_TYPES.map(({ mime }) => mime);

/** Some file providers report no MIME type, or a generic one. The server checks the content. */
export function findFileType({ mime, name }) {
  return (
    FILE_TYPES.find((type) => type.mime === mime) ??
    FILE_TYPES.find((type) => type.namePattern.test(name))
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
