import { useTranslation } from 'react-i18next';
import { Screen } from '../../../shared/components';
import { ReviewPane } from '../components/ReviewPane';

export function ReviewItemScreen({ navigation, route: { params: item } }) {
  const { t } = useTranslation();
  return (
    <Screen title={t(`review.itemTitles.${item.kind}`)} isScrollable={false}>
      <ReviewPane item={item} onClose={() => navigation.goBack()} />
    </Screen>
  );
}
