export {createTeam} from '../../dev/team.js';
