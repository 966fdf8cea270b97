import { formatShowDetails } from '../../domain/shows';
import Touchable from '../ui/Touchable';

/** Makes a show's card one button. summary is undefined while it loads. */
export default function ShowButton({ show, summary, onPress, children }) {
  const label = [show.name, formatShowDetails(show), summary?.text].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={onPress}>
      {children}
    </Touchable>
  );
}
