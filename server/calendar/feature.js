export default {name: 'calendar'};
