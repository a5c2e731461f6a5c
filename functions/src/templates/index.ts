export { archiveTemplate } from './archiveTemplate';
export { publishTemplate } from './publishTemplate';
export { onTemplateCreated } from './updateTemplateTasks';
