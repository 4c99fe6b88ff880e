import { StackActions, useNavigation } from '@react-navigation/native';

type PushScreen = <Name extends keyof ReactNavigation.RootParamList>(
  name: Name,
  params: ReactNavigation.RootParamList[Name],
) => void;

/** For a link to a screen of the same name as its own, which `navigate` would replace. */
export function usePushScreen(): PushScreen {
  const navigation = useNavigation();
  return (name, params) => {
    // The second press of a double tap would add the screen again.
    if (navigation.isFocused()) navigation.dispatch(StackActions.push(name, params));
  };
}
