import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** The routes that `app/navigation/routes.ts` declares globally. */
export type RouteParams = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}
