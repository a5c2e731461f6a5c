export const NewOutletScreen = () => null;
