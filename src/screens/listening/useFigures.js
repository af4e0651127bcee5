import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useNow } from '../../hooks/useNow.js';
import { useListener } from '../../hooks/useServices.js';
import { figuresQuery } from '../../listening/historyApi.js';
import { localDay, periodInParams } from '../../listening/periods.js';

/** The `period` that a screen's params name, and the `query` for its figures. */
export function useFigures(params = {}, limit) {
  const today = localDay(useNow());
  const period = periodInParams(params, today);
  const { from, to } = period;
  const query = useQuery({
    ...figuresQuery(useListener().api, { from, to, limit }),
    placeholderData: keepPreviousData,
    // Under another screen it would have the server count again after every track.
    subscribed: useIsFocused(),
  });
  return { period, today, query };
}
