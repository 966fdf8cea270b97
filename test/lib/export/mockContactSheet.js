// Replaces src/lib/export/contactSheet where a test needs the file but not its pixels.
export function writeContactSheet({ files }, { uri }) {
  return files.writeText(uri, 'contact sheet');
}
