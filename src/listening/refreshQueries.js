// By kind of event, the queries that are out of date once the server has it.
const OUTDATED = {
  like: ['listening'],
  unlike: ['listening'],
  finish: ['listening', 'server', 'tracks', { played: true }],
};

export const refreshOnDelivery = ({ outbox, queryClient }) =>
  outbox.onDelivered(events =>
    new Set(events.map(({ kind }) => OUTDATED[kind])).forEach(
      queryKey => queryKey && queryClient.invalidateQueries({ queryKey }),
    ),
  );
