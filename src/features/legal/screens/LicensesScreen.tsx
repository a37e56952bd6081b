import { useState } from 'react';
import {
  CardList,
  MenuRow,
  Screen,
  Sheet,
  StackHeader,
  Text,
} from '../../../shared/ui';
import licenses from '../generated/licenses.json';

type LicensedPackage = (typeof licenses.packages)[number];

export function LicensesScreen() {
  const [openPackage, setOpenPackage] = useState<LicensedPackage>();
  return (
    <Screen header={<StackHeader title="オープンソースライセンス" />}>
      <CardList
        items={licenses.packages}
        getKey={({ name, version }) => `${name}@${version}`}
        renderRow={licensedPackage => (
          <MenuRow
            label={licensedPackage.name}
            description={`${licensedPackage.version} / ${licensedPackage.license}`}
            onPress={() => setOpenPackage(licensedPackage)}
          />
        )}
      />
      {openPackage && (
        <Sheet
          title={openPackage.name}
          onClose={() => setOpenPackage(undefined)}
        >
          <Text size="xs">{licenses.texts[openPackage.textIndex]}</Text>
        </Sheet>
      )}
    </Screen>
  );
}
