import { ReviewConsoleScreen } from './screens/ReviewConsoleScreen';
import { ReviewItemScreen } from './screens/ReviewItemScreen';

export const reviewScreens = { ReviewConsole: ReviewConsoleScreen, ReviewItem: ReviewItemScreen };
