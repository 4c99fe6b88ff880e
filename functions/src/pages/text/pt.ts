import type { PageText } from './PageText';

export const pt: PageText = {
  openApp: 'Abrir o Noventa',
  contactHeading: 'Quem mantém o Noventa',
  notFound: {
    title: 'Este link não funciona',
    summary: 'Ele pode ter sido cortado. Confira se o link está completo ou peça um novo.',
  },
  signIn: {
    title: 'Só mais um toque',
    summary: 'Abra o app neste celular para terminar de entrar.',
    hint: 'Está em outro aparelho? Digite no app o código de 6 dígitos do e-mail.',
  },
  invite: {
    title: 'Você tem um convite para um bolão',
    summary: 'Dê seus palpites com os amigos e veja o ranking mudar durante o jogo.',
    button: 'Entrar pelo Noventa',
    hint: 'Ainda não tem o app? Instale o Noventa, abra Bolões e entre com este código.',
  },
  articles: {
    privacy: {
      title: 'Política de privacidade',
      summary:
        'O Noventa guarda só o que seus recursos precisam. Não há rastreadores nem rede de anúncios, e não vendemos seus dados.',
      sections: [
        {
          heading: 'Sem uma conta',
          items: [
            'Suas configurações e seu histórico de conversas ficam no seu celular.',
            'Para contar suas perguntas diárias ao assistente, guardamos um hash do identificador do aparelho.',
            'Para limitar abusos, contamos algumas solicitações com um hash do seu endereço IP, e-mail ou identificador de conta.',
            'Quando você denuncia algo, guardamos o texto denunciado.',
            'Quando você pede um e-mail de acesso, guardamos o endereço com o pedido.',
          ],
        },
        {
          heading: 'Com uma conta, também guardamos',
          items: [
            'Seu e-mail, as datas do cadastro e do último acesso e o identificador da sua conta Google ou Apple, se você usar uma. O Google também envia seu nome e sua foto, que o app nunca mostra.',
            'Seu nome de exibição, idioma, tema, fuso horário e preferências de notificação.',
            'O token de notificações e o sistema operacional do celular, se você permitir notificações, e o horário do seu último lembrete.',
            'As seleções e os jogadores que você segue.',
            'Seus bolões, palpites e pontos, e os bolões dos quais removeram você.',
            'Suas perguntas ao assistente, as respostas e a contagem diária de perguntas.',
            'A referência da sua assinatura na loja e a data de vencimento. Nunca vemos seus dados de pagamento.',
            'Quais denúncias você enviou e as que outras pessoas enviaram sobre seu nome de exibição ou o nome de um bolão.',
          ],
        },
        {
          heading: 'O que outros torcedores veem',
          paragraphs: [
            'Todos que têm conta podem ver seu nome de exibição, sua data de entrada e seus pontos em cada jogo no ranking global. Os participantes dos seus bolões privados também veem seu palpite depois que o jogo começa. Nenhum torcedor vê seu e-mail.',
          ],
        },
        {
          heading: 'Quem trata dados para nós',
          items: [
            'O Google (Firebase) opera o login, o banco de dados e nossos servidores.',
            'Nosso provedor de e-mail recebe seu endereço para entregar os e-mails de acesso.',
            'Depois que você concorda, nosso provedor de modelo de linguagem recebe suas perguntas, a conversa recente, seu idioma e fuso horário e, quando você pergunta sobre seus bolões, os nomes, líderes e pontos deles. Ele nunca recebe o e-mail da sua conta.',
            'Se você estiver entre os cinco primeiros de um bolão ou do ranking global, esse provedor também recebe seu nome de exibição e seus pontos quando outro participante pergunta sobre a classificação.',
            'A Apple e o Google entregam as notificações e processam as compras.',
          ],
          paragraphs: [
            'Todos os dados são criptografados em trânsito. Eles podem ser tratados fora do seu país.',
          ],
        },
        {
          heading: 'Por quanto tempo guardamos',
          paragraphs: [
            'Os dados da conta ficam até você excluí-los. Pedidos de acesso e contadores são apagados automaticamente em poucos dias, e denúncias, após 90 dias. Os registros do servidor, que podem conter endereços IP e identificadores de conta, ficam por 30 dias.',
          ],
        },
        {
          heading: 'Suas escolhas',
          paragraphs: [
            'Em Configurações você pode mudar seu nome, desligar as notificações e excluir a conta com todos os dados. No Assistente você pode apagar a conversa. Para receber uma cópia dos seus dados, ou para qualquer outro pedido ou reclamação, escreva para nós.',
          ],
        },
      ],
    },
    terms: {
      title: 'Termos de uso',
      summary: 'Ao usar o Noventa, você concorda com estes termos.',
      sections: [
        {
          heading: 'Um app não oficial',
          paragraphs: [
            'O Noventa não tem vínculo com a organização do torneio nem com qualquer federação, seleção ou jogador, e não é endossado por eles. Placares e estatísticas podem atrasar ou conter erros, e o serviço pode ser interrompido.',
          ],
        },
        {
          heading: 'Bolões são por diversão',
          paragraphs: [
            'O Noventa não aceita apostas nem paga prêmios. Os palpites fecham no início do jogo e pontuam pelo resultado dos 90 minutos. Quando um resultado é corrigido, os pontos também são.',
          ],
        },
        {
          heading: 'Conteúdo de IA',
          paragraphs: [
            'Respostas, análises e placares sugeridos são gerados automaticamente e podem estar errados. São para diversão, não são conselhos. O assistente tem um limite diário de perguntas.',
          ],
        },
        {
          heading: 'Jogo limpo',
          paragraphs: [
            'Não use um nome de exibição ou de bolão ofensivo, obsceno ou enganoso, e não interfira no serviço. Você pode denunciar um nome ou uma resposta da IA no app. Podemos alterar nomes ou encerrar contas que violem estas regras.',
          ],
        },
        {
          heading: 'Premium',
          paragraphs: [
            'O Premium é uma assinatura vendida pela App Store ou pelo Google Play, pelo preço mostrado antes da compra. Ela é renovada automaticamente até você cancelar na sua conta da loja, pelo menos 24 horas antes do fim do período. Os reembolsos são feitos pela loja.',
          ],
        },
        {
          heading: 'Encerramento e alterações',
          paragraphs: [
            'Você pode excluir sua conta quando quiser. Publicamos nesta página as alterações destes termos. Nada aqui limita os direitos garantidos pela lei do consumidor do seu país.',
          ],
        },
      ],
    },
    'delete-data': {
      title: 'Excluir seus dados',
      summary: 'Você pode excluir sua conta do Noventa e todos os dados dela quando quiser.',
      sections: [
        {
          heading: 'No app',
          steps: [
            'Abra Configurações na tela Início.',
            'Toque no seu nome para abrir Conta.',
            'Toque em “Excluir meus dados” e confirme.',
          ],
          paragraphs: [
            'A conta é encerrada na hora, e o restante costuma ser apagado em poucos minutos. Não é possível desfazer.',
          ],
        },
        {
          heading: 'Sem o app',
          paragraphs: [
            'Escreva para o endereço abaixo usando o e-mail da sua conta, e nós a excluiremos para você.',
          ],
        },
        {
          heading: 'O que é excluído',
          items: [
            'Seus dados de acesso, perfil, configurações e token de notificações.',
            'Seus favoritos, palpites, pontos e participações em bolões.',
            'Seu histórico de conversas e a contagem de perguntas.',
            'Nossos registros da sua assinatura e dos lembretes, e as denúncias feitas por você ou sobre seu nome de exibição.',
          ],
        },
        {
          heading: 'O que permanece',
          items: [
            'Um bolão seu passa para o participante mais antigo. Um bolão vazio é excluído.',
            'A assinatura Premium continua até você cancelar na App Store ou no Google Play.',
            'Uma denúncia sobre o nome de um bolão expira após 90 dias.',
            'Os registros do servidor expiram em 30 dias.',
          ],
        },
      ],
    },
  },
};
