import { useServices } from '../../context/ServicesContext';
import FileImage from './FileImage';

/** A FileImage for a stored path, which is relative to the document directory. */
export default function StoredImage({ path, ...imageProps }) {
  const { files } = useServices();
  return <FileImage uri={files.getDocumentUri(path)} {...imageProps} />;
}
