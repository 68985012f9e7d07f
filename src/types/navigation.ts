import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { WorkOrderRoutes } from './workOrderRoutes';

export type MainTabRoutes = {
  Assess: undefined;
  Uploads: undefined;
  WorkOrders: undefined;
};

export type RootRoutes = WorkOrderRoutes & {
  SignIn: undefined;
  VerifyCode: { email: string };
  Main: NavigatorScreenParams<MainTabRoutes> | undefined;
  Recording: undefined;
  Inspection: { inspectionId: string };
  Settings: undefined;
  Credits: undefined;
  PairButton: undefined;
  MarkReview: undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> =
  NativeStackScreenProps<RootRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
