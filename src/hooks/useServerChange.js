import { useMutation } from '@tanstack/react-query';
import { useListener } from './useServices.js';

/** A mutation that sends `request(api, variables)`, and ends once the queries under `queryKey` show the change. */
export function useServerChange(queryKey, request, options) {
  const { api, queryClient } = useListener();
  return useMutation({
    async mutationFn(variables) {
      const answer = await request(api, variables);
      await queryClient.invalidateQueries({ queryKey });
      return answer;
    },
    ...options,
  });
}
