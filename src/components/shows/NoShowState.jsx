import { useCreateShowAction } from '../../hooks/useCreateShowAction';
import EmptyState from '../ui/EmptyState';

export default function NoShowState() {
  const createShowAction = useCreateShowAction();
  return (
    <EmptyState
      icon="trophy-outline"
      title="No active show"
      message="A show holds the check-ins of one prep or goal."
      action={{ title: 'Create a show', icon: 'add', ...createShowAction }}
    />
  );
}
