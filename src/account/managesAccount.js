/** A guest has no account, and a TV is anyone's to use. */
export const managesAccount = ({ user, sharedScreen }) =>
  user.role !== 'guest' && !sharedScreen;
