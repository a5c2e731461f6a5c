export const QuestionnaireScreen = () => null;
