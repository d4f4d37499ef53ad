import type { ReactElement } from 'react';
import type { KeyValueStorage } from '../../src/services/storage/KeyValueStorage';
import { InspectorSection } from './InspectorSection';
import { writeSampleData } from './writeSampleData';

interface DataSectionProps {
  storage: KeyValueStorage;
  onRelaunch: () => void;
}

export function DataSection({ storage, onRelaunch }: DataSectionProps): ReactElement {
  return (
    <InspectorSection
      title="Stored data"
      actions={[
        {
          label: 'Replace with sample data',
          onPress: () => void writeSampleData(storage).then(onRelaunch),
        },
        { label: 'Relaunch app', onPress: onRelaunch },
      ]}
    />
  );
}
