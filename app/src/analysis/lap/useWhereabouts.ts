import { useNavigation, useRoute } from '@react-navigation/native';
import { ADDRESS_PARTS, type Address } from '@rtd/core/workbook/address';
import { pick } from 'es-toolkit';
import { Platform } from 'react-native';
import { stepTo } from '../../navigation/steps';
import type { Whereabouts } from '../workbook/useSheets';

/** Keeps a workbook's address in the parameters of the screen that it is on. */
export function useWhereabouts(): Whereabouts {
  const { params = {} } = useRoute();
  const navigation = useNavigation();
  const address = pick(params as Address, ADDRESS_PARTS);
  return {
    address,
    change(parts, how) {
      // A phone's Back leaves the screen.
      const isStep = how === 'step' && Platform.OS === 'web' && navigation.isFocused();
      if (!isStep) navigation.setParams(parts as never);
      else if (ADDRESS_PARTS.some((part) => part in parts && parts[part] !== address[part]))
        navigation.dispatch(stepTo(parts));
    },
  };
}
