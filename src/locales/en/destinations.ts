export const destinations = {
  search: {
    field: 'Address',
    placeholder: { trip: 'Where are you going?', save: 'Address to save' },
    clear: 'Clear search',
    sections: { saved: 'Saved', addresses: 'Addresses' },
    prompt: {
      trip: {
        title: 'Park near where you’re going',
        message: 'Type an address in Batignolles to see the best spots around it.',
      },
      save: {
        title: 'Add a destination',
        message: 'Type a street or an address in Batignolles, then give it a name.',
      },
    },
    loading: 'Searching for addresses',
    noResults: 'No address found in coverage area',
    offline: {
      title: 'You’re offline',
      message: 'Address search needs a connection. Your saved destinations still work.',
    },
    error: {
      title: 'Search isn’t answering',
      message: 'Check your connection, then try again.',
    },
    save: 'Save {{label}}',
    unsave: 'Remove {{label}} from saved',
  },
  saved: {
    add: 'Add',
    empty: {
      title: 'No saved destinations yet',
      message: 'Keep the addresses you drive to often, and find a spot near them in one tap.',
      action: 'Add a destination',
    },
    loadError: {
      title: 'Couldn’t load your destinations',
      message: 'Nothing has been deleted.',
    },
    hint: 'Tap a destination to rename it. Swipe left to delete it.',
    renameHint: 'Renames this destination',
    parkNearby: 'Park nearby',
    parkNear: 'Park nearby: {{label}}',
    delete: 'Delete',
    deleted: '“{{label}}” deleted',
    undo: 'Undo',
  },
  label: {
    addTitle: 'Name this destination',
    renameTitle: 'Rename destination',
    field: 'Name',
    placeholder: 'Home, Work, School…',
    save: 'Save',
    error: {
      empty: 'Enter a name.',
      tooLong: 'Use {{maxLength}} characters or fewer.',
      duplicate: 'Another destination already has this name.',
    },
  },
  dismiss: 'OK',
};
