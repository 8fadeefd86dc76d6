// Each other file here maps a route to a function that makes a record and returns
// {owner, path, body?, headers?}: a request that only its owner may make.
export default Object.assign(
  {},
  ...Object.values(
    import.meta.glob(['./*.ts', '!./*.test.ts'], {
      eager: true,
      import: 'default',
    }),
  ),
);
