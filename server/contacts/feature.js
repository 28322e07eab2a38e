export default {name: 'contacts'};
