import { createChoices, createToggle } from './controls';

export function createBillingSection({ billing }) {
  return {
    title: 'App store',
    controls: [
      ...createChoices(billing, 'mode', {
        succeed: 'Succeeds',
        cancelled: 'Cancelled',
        slow: 'Slow',
        unreachable: 'Unreachable',
        pending: 'Stays pending',
        refused: 'Refuses',
      }),
      {
        title: 'Subscribed',
        isSelected: () => billing.isPremium,
        onPress: () => billing.setPremium(!billing.isPremium),
      },
    ],
  };
}

export function createCoachFolderSection({ coachFolder }) {
  return {
    title: 'Coach folder',
    controls: [
      { title: 'Delete the folder', onPress: () => coachFolder.deleteFolder() },
      { title: 'Revoke access', onPress: () => coachFolder.revokeAccess() },
      { title: 'Lose the picked folder', onPress: () => coachFolder.revokeParentAccess() },
      createToggle('Cloud offline', coachFolder, 'isOffline'),
    ],
  };
}
