import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect, useState } from 'react';
import { Modal } from 'react-native';
import App from '../../src/App';
import { createDeviceServices } from '../../src/services/createDeviceServices';
import { FakeBilling } from '../FakeBilling';
import { FakeCoachFolder } from '../FakeCoachFolder';
import ControlPanel from '../panel/ControlPanel';
import { createBillingSection, createCoachFolderSection } from '../panel/sharedSections';

const deviceServices = createDeviceServices();
const services = {
  ...deviceServices,
  billing: new FakeBilling(deviceServices),
  coachFolder: new FakeCoachFolder(deviceServices),
};
const sections = [createBillingSection(services), createCoachFolderSection(services)];

export default function PhoneApp() {
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  useEffect(() => {
    registerDevMenuItems([
      { name: 'Control panel', callback: () => setIsPanelOpen(true), shouldCollapse: true },
    ]);
  }, []);

  return (
    <>
      <App services={services} />
      <Modal
        visible={isPanelOpen}
        animationType="slide"
        presentationStyle="pageSheet"
        onRequestClose={() => setIsPanelOpen(false)}
      >
        <ControlPanel sections={sections} />
      </Modal>
    </>
  );
}
