import { PILLARS } from '@seedleaf/domain';
import Footprints from 'lucide-react-native/icons/footprints';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Pill from 'lucide-react-native/icons/pill';
import Salad from 'lucide-react-native/icons/salad';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { RowCard } from './RowCard';

const PILLAR_STYLES = {
  food: { icon: Salad, tone: 'success' },
  supplements: { icon: Pill, tone: 'primary' },
  movement: { icon: Footprints, tone: 'warning' },
  lifestyle: { icon: MoonStar, tone: 'info' },
};

function PillarCardContent({ pillar, tasks, renderTask }) {
  const { t } = useTranslation();
  return (
    <RowCard title={t(`protocol.pillars.${pillar}`)} {...PILLAR_STYLES[pillar]}>
      {tasks.map(renderTask)}
    </RowCard>
  );
}

// A check redraws only the card of its own pillar.
const PillarCard = memo(
  PillarCardContent,
  (previous, next) =>
    previous.renderTask === next.renderTask &&
    previous.tasks.length === next.tasks.length &&
    previous.tasks.every((task, index) => shallow(task, next.tasks[index])),
);

/** One card per pillar that has any of `tasks`. `renderTask` returns a keyed row. */
export function PillarCards({ tasks, renderTask }) {
  return PILLARS.map((pillar) => (
    <PillarCard
      key={pillar}
      pillar={pillar}
      tasks={tasks.filter((task) => task.pillar === pillar)}
      renderTask={renderTask}
    />
  ));
}
