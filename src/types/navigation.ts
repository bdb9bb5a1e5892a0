import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = { Samples: undefined; Settings: undefined };

type SampleParams = { sampleId: string };

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** With `previousSampleId`, the form continues from that sample. */
  NewSample: { previousSampleId: string } | undefined;
  EditSample: SampleParams;
  SampleDetail: SampleParams & { opensKeypad?: boolean };
  PlateCounter: SampleParams & { plateId: string };
  ResultSteps: SampleParams;
  ReportCard: SampleParams;
  SampleHistory: SampleParams;
  About: undefined;
};

export type StackNavigation = NativeStackNavigationProp<StackRoutes>;

export type RouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;
