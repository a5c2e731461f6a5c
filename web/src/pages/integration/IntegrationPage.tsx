export const IntegrationPage = () => null;
