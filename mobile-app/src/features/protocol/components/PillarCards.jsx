import { PILLARS } from '@seedleaf/domain';
import Footprints from 'lucide-react-native/icons/footprints';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Pill from 'lucide-react-native/icons/pill';
import Salad from 'lucide-react-native/icons/salad';
import { useTranslation } from 'react-i18next';
import { RowCard } from './RowCard';

const PILLAR_STYLES = {
  food: { icon: Salad, tone: 'success' },
  supplements: { icon: Pill, tone: 'primary' },
  movement: { icon: Footprints, tone: 'warning' },
  lifestyle: { icon: MoonStar, tone: 'info' },
};

/** One card per pillar that has any of `tasks`. `renderTask` returns a keyed row. */
export function PillarCards({ tasks, renderTask }) {
  const { t } = useTranslation();
  return PILLARS.map((pillar) => (
    <RowCard key={pillar} title={t(`protocol.pillars.${pillar}`)} {...PILLAR_STYLES[pillar]}>
      {tasks.filter((task) => task.pillar === pillar).map(renderTask)}
    </RowCard>
  ));
}
