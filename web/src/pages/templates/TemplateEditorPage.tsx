export const TemplateEditorPage = () => null;
