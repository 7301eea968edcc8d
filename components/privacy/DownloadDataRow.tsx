import { ActivityIndicator } from 'react-native';
import { useT } from '@/hooks/language/useLanguage';
import { useDataDownload } from '@/hooks/privacy/useDataDownload';
import { useColors } from '@/hooks/theme/useColors';
import { ListRow } from '../ui/ListRow';

export function DownloadDataRow() {
  const t = useT();
  const colors = useColors();
  const download = useDataDownload();
  return (
    <ListRow
      icon="download-outline"
      label={t('settings.downloadData')}
      detail={t('settings.downloadDataDetail')}
      aria-busy={download.busy}
      end={download.busy && <ActivityIndicator aria-hidden color={colors.secondary} />}
      onPress={() => download.run()}
    />
  );
}
