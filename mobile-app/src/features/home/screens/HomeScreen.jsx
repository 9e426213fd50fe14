import { Screen } from '../../../shared/components';
import { FirstReportCard } from '../components/FirstReportCard';
import { HomeHeader } from '../components/HomeHeader';
import { Shortcuts } from '../components/Shortcuts';

export function HomeScreen() {
  return (
    <Screen header={<HomeHeader />}>
      <FirstReportCard />
      <Shortcuts />
    </Screen>
  );
}
