/** A live activity factory of expo-widgets. In the background it refuses a start, and drops updates in silence. */
export function createActivityKit() {
  const kit = {
    inForeground: true,
    activities: [],
    calls: 0,
    getInstances: () => [...kit.activities],
    start(props, url, staleDate) {
      kit.calls++;
      if (!kit.inForeground) throw new Error('Target is not foreground');
      const activity = {
        props,
        url,
        staleDate,
        async update(props, staleDate) {
          kit.calls++;
          if (kit.inForeground) Object.assign(activity, { props, staleDate });
        },
        async end(policy) {
          kit.calls++;
          if (policy === 'immediate') kit.activities.splice(kit.activities.indexOf(activity), 1);
        },
      };
      kit.activities.push(activity);
    },
  };
  return kit;
}
