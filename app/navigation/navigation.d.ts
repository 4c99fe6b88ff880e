import type { StackParamList } from './routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
