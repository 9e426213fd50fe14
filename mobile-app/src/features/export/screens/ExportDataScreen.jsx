import Braces from 'lucide-react-native/icons/braces';
import FileText from 'lucide-react-native/icons/file-text';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import Table from 'lucide-react-native/icons/table';
import { useTranslation } from 'react-i18next';
import { Intro, ListGroup, ListRow, Screen } from '../../../shared/components';
import { ExportActions } from '../components/ExportActions';

const CONTENTS = [
  { name: 'reports', icon: FileText, tone: 'primary' },
  { name: 'spreadsheets', icon: Table, tone: 'success' },
  { name: 'json', icon: Braces, tone: 'info' },
];

export function ExportDataScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('export.title')} footer={<ExportActions />}>
      <Intro
        icon={FolderArchive}
        title={t('export.introTitle')}
        message={t('export.introMessage')}
      />
      <ListGroup title={t('export.contentsTitle')} footer={t('export.privacy')}>
        {CONTENTS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`export.contents.${name}.title`)}
            subtitle={t(`export.contents.${name}.subtitle`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
