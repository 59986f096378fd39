export { PeopleScreen as default } from '../../src/features/profile/people-screen';
