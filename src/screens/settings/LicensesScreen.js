import { useApp } from '../../common/AppContext';
import { Card } from '../../common/components/Card';
import { ListRow } from '../../common/components/ListRow';
import { Screen, ScrollBody } from '../../common/components/Screen';
import { Caption } from '../../common/components/Text';
import licenses from './licenses.json';

export function LicensesScreen() {
  const { strings } = useApp();
  return (
    <Screen title={strings.settings.licenses}>
      <ScrollBody focusable>
        <Caption>{strings.settings.licensesIntroduction}</Caption>
        <Card>
          {licenses.map(({ name, license, copyright }) => (
            <ListRow
              key={name}
              title={name}
              detail={[license, copyright].filter(Boolean).join(' · ')}
            />
          ))}
        </Card>
      </ScrollBody>
    </Screen>
  );
}
