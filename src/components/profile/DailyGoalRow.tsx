import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';

import { formatCount } from '@/domain/format';
import { DAILY_GOALS } from '@/domain/settings';
import { useAppStore } from '@/state/appContext';

import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

export function DailyGoalRow() {
  const dailyGoal = useAppStore('settings', (state) => state.settings.dailyGoal);
  const updateSettings = useAppStore('settings', (state) => state.updateSettings);
  const lowerGoal = DAILY_GOALS.findLast((goal) => goal < dailyGoal) ?? dailyGoal;
  const higherGoal = DAILY_GOALS.find((goal) => goal > dailyGoal) ?? dailyGoal;
  return (
    <ListRow icon={Target} title="Daily goal" subtitle={formatCount(dailyGoal, 'rep')}>
      <IconButton
        icon={Minus}
        accessibilityLabel="Lower the daily goal"
        isDisabled={lowerGoal === dailyGoal}
        onPress={() => updateSettings({ dailyGoal: lowerGoal })}
      />
      <IconButton
        icon={Plus}
        accessibilityLabel="Raise the daily goal"
        isDisabled={higherGoal === dailyGoal}
        onPress={() => updateSettings({ dailyGoal: higherGoal })}
      />
    </ListRow>
  );
}
